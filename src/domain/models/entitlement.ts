import * as v from "valibot";

/** Only the server writes it. Times are milliseconds since the epoch. */
export const entitlementSchema = v.object({
  productId: v.string(),
  period: v.picklist(["month", "year"]),
  status: v.picklist(["active", "grace", "expired"]),
  expiresAt: v.number(),
  /** Every stretch of Premium, oldest first and the current one included. */
  premiumPeriods: v.array(v.object({ from: v.number(), to: v.number() })),
});

export type Entitlement = Readonly<v.InferOutput<typeof entitlementSchema>>;

/** A subscription on sale. */
export interface Plan {
  readonly productId: string;
  readonly period: Entitlement["period"];
  /** The price as the store words it, such as "$4.99". */
  readonly price: string;
  /** The same price in the currency's smallest unit, for comparing plans. */
  readonly priceInMinorUnits: number;
}
