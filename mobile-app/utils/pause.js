/** Waits. With no argument it only lets the screen paint between the steps of a long job. */
export const pause = (milliseconds = 0) => new Promise((resolve) => setTimeout(resolve, milliseconds));
