/** Turns a list of patterns, set apart by commas, into its alternatives. */
export const anyOf = ({ raw: [list] }) => list.split(/,\s+/);
