import {
  deleteUser,
  EmailAuthProvider,
  linkWithCredential,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User as FirebaseUser,
} from "firebase/auth";
import { BackendError, type AuthBackend, type User } from "../services/backend";

const toUser = ({ uid, email }: FirebaseUser): User => ({ uid, email });

export function authBackend(
  auth: Auth,
  removeGuest: (guest: FirebaseUser) => Promise<void>,
): AuthBackend {
  const restored = async (): Promise<FirebaseUser | null> => {
    await auth.authStateReady();
    return auth.currentUser;
  };
  const signedIn = async (): Promise<FirebaseUser> => {
    const user = await restored();
    if (!user) throw new BackendError("signed-out");
    return user;
  };

  return {
    async currentUser() {
      const user = await restored();
      return user && toUser(user);
    },

    signInAsGuest: async () => toUser((await signInAnonymously(auth)).user),

    async link({ email, password }) {
      const credential = EmailAuthProvider.credential(email, password);
      return toUser((await linkWithCredential(await signedIn(), credential)).user);
    },

    async signIn({ email, password }) {
      const before = await restored();
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      // Nobody can sign in as that guest again. Failing to tidy up must not fail the sign-in.
      if (before?.isAnonymous && before.uid !== user.uid)
        removeGuest(before).catch(() => undefined);
      return toUser(user);
    },

    async confirmPassword({ email, password }) {
      const credential = EmailAuthProvider.credential(email, password);
      await reauthenticateWithCredential(await signedIn(), credential);
    },

    // The answer does not tell whether an address has an account.
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: { code?: string }) => {
        if (error.code !== "auth/user-not-found") throw error;
      }),

    signOut: () => signOut(auth),

    deleteUser: async () => deleteUser(await signedIn()),
  };
}
