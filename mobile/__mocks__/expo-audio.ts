export const player = { seekTo: jest.fn(async () => undefined), play: jest.fn() };

export const createAudioPlayer = () => player;
export const setAudioModeAsync = jest.fn(async () => undefined);
