/** The cached result of the purchase. It keeps premium working offline. */
export interface Entitlement {
  premium: boolean;
  productId: string;
  transactionId: string;
  verifiedAt: string;
}
