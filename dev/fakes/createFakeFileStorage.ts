export function createFakeFileStorage() {
  const files = new Map<string, Uint8Array>();
  const listDescendants = (directory: string) =>
    [...files].filter(([path]) => path.startsWith(`${directory}/`));

  return {
    files,
    readFile: async (path: string) => files.get(path)?.slice() ?? null,
    writeFile: async (path: string, bytes: Uint8Array) => {
      files.set(path, new Uint8Array(bytes));
    },
    deleteFile: async (path: string) => {
      files.delete(path);
    },
    listFiles: async (directory: string) =>
      listDescendants(directory)
        .map(([path, bytes]) => ({
          name: path.slice(directory.length + 1),
          byteCount: bytes.length,
        }))
        .filter(({ name }) => !name.includes('/')),
    deleteDirectory: async (directory: string) =>
      listDescendants(directory).forEach(([path]) => files.delete(path)),
  };
}
