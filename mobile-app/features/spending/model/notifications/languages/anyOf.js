/** Turns a list of patterns, set apart by commas, into the source of one that matches any of them. */
export const anyOf = ({ raw: [list] }) => list.split(/,\s+/).join('|');
