export const following = ``;
