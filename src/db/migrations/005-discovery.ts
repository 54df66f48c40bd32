export const discovery = ``;
