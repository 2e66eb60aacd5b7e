import {
  deleteUser,
  EmailAuthProvider,
  getIdToken,
  linkWithCredential,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
  type Auth,
  type User as FirebaseUser,
} from "firebase/auth";
import { BackendError, type AuthBackend, type User } from "../services/backend";

/** The errors that follow a successful link whose response was lost. Linking revokes old tokens. */
const AMBIGUOUS_LINK_ERRORS = [
  "auth/network-request-failed",
  "auth/provider-already-linked",
  "auth/user-token-expired",
];

const toUser = ({ uid, email }: FirebaseUser): User => ({ uid, email });

export function createAuthBackend(
  auth: Auth,
  deleteGuest: (guest: FirebaseUser) => Promise<void>,
): AuthBackend {
  const getUser = async (): Promise<FirebaseUser | null> => {
    await auth.authStateReady();
    return auth.currentUser;
  };
  const requireUser = async (): Promise<FirebaseUser> => {
    const user = await getUser();
    if (!user) throw new BackendError("signed-out");
    return user;
  };

  return {
    async getCurrentUser() {
      const user = await getUser();
      return user && toUser(user);
    },

    signInAsGuest: async () => toUser((await signInAnonymously(auth)).user),

    async link({ email, password }) {
      const credential = EmailAuthProvider.credential(email, password);
      const user = await requireUser();
      await linkWithCredential(user, credential).catch(async (error: { code: string }) => {
        if (!AMBIGUOUS_LINK_ERRORS.includes(error.code)) throw error;
        // This succeeds only if `credential` already belongs to this uid.
        await reauthenticateWithCredential(user, credential).catch(() => Promise.reject(error));
        await updateCurrentUser(auth, user);
      });
      return toUser(user);
    },

    async signIn({ email, password }) {
      const previousUser = await getUser();
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      if (previousUser?.isAnonymous && previousUser.uid !== user.uid) {
        // The guest cannot sign in again. A failed cleanup must not fail the sign-in.
        deleteGuest(previousUser).catch(() => undefined);
      }
      return toUser(user);
    },

    async confirmPassword({ email, password }) {
      const credential = EmailAuthProvider.credential(email, password);
      await reauthenticateWithCredential(await requireUser(), credential);
    },

    async refreshToken() {
      await getIdToken(await requireUser(), true);
    },

    // The result must not reveal whether `email` has an account.
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: { code?: string }) => {
        if (error.code !== "auth/user-not-found") throw error;
      }),

    signOut: () => signOut(auth),

    deleteUser: async () => deleteUser(await requireUser()),
  };
}
