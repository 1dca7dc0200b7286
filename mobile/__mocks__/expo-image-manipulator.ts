export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: (uri: string) => ({
    resize: () => undefined,
    renderAsync: async () => ({ saveAsync: async () => ({ uri }) }),
  }),
};
