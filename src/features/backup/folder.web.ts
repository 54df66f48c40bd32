// A page cannot keep writing to a folder without asking each time.
export const canUseFolder = false;

export const chosenFolder = async (): Promise<null> => null;
export const chooseFolder = async (): Promise<boolean> => false;
export const forgetFolder = async (): Promise<void> => undefined;
export const copyToFolder = async (): Promise<void> => undefined;
export const eraseFromFolder = async (): Promise<void> => undefined;
