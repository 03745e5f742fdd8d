// The part of expo-file-system that the app uses. Like the real one, it will not overwrite.
export const files = new Map();

export const Paths = { cache: 'cache' };

export class File {
  uri;

  constructor(...parts) {
    this.uri = parts.join('/');
  }

  get exists() {
    return files.has(this.uri);
  }

  delete() {
    files.delete(this.uri);
  }

  async copy(target) {
    if (target.exists) throw new Error('Destination already exists');
    files.set(target.uri, files.get(this.uri));
  }

  async move(target) {
    await this.copy(target);
    this.delete();
  }
}
