export const BankControls = () => null;
