/** The phones that the start banner offers to someone trying the product. */
export const sampleAccounts = { merchant: '+201000000001', customer: '+201000000002' } as const;
