/** Small named texts kept outside the database, so that they outlive damage to it. */
export interface Vault {
  /** May include `NAME.draft`, left by a write that was cut short. */
  names(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  /** Leaves the old text or the new one, never a part. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}
