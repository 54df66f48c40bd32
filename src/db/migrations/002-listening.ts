export const listening = ``;
