export async function week() {}

export async function decade() {}
