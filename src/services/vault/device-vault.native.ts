import { Directory, File, Paths } from 'expo-file-system';
import type { Vault } from './vault';

const folder = (): Directory => new Directory(Paths.document, 'vault');

export const vault: Vault = {
  async names() {
    return folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [];
  },
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.text() : null;
  },
  async write(name, text) {
    const draft = new File(folder(), `${name}.draft`);
    folder().create({ idempotent: true });
    try {
      draft.create({ overwrite: true });
      await draft.write(text);
      await draft.move(new File(folder(), name), { overwrite: true });
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    }
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
