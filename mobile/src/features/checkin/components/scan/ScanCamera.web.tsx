import { type CSSProperties, type ReactNode, useEffect, useRef, useState } from 'react';

import { useStableCallback } from '@/hooks';

import { type CameraProblem, type ScanCameraProps, Viewfinder } from './Viewfinder';

const READ_EVERY_MS = 120;
/** Enough for a QR that fills the frame, and quick to search. */
const READ_WIDTH = 640;

/** Gives the function that searches the video's current picture. */
async function createReader(): Promise<(video: HTMLVideoElement) => string | undefined> {
  const { default: findQr } = await import('jsqr');
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  return (video) => {
    if (!context || video.videoWidth === 0) return undefined;
    const width = Math.min(video.videoWidth, READ_WIDTH);
    const height = Math.round((video.videoHeight * width) / video.videoWidth);
    Object.assign(canvas, { width, height });
    context.drawImage(video, 0, 0, width, height);
    const { data } = context.getImageData(0, 0, width, height);
    return findQr(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
  };
}

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

export function ScanCamera({ onCode, fallback, frame }: ScanCameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const found = useStableCallback(onCode);
  const [problem, setProblem] = useState<CameraProblem>();
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();
  const [lit, setLit] = useState(false);

  useEffect(() => {
    let closed = false;
    let timer: ReturnType<typeof setInterval> | undefined;
    const camera = openCamera();
    Promise.all([camera, createReader()])
      .then(([stream, read]) => {
        const picture = video.current;
        if (closed || !picture) return;
        picture.srcObject = stream;
        // Firefox before 132 has no `getCapabilities`.
        setTorchTrack(
          stream.getTracks().find((track) => 'torch' in (track.getCapabilities?.() ?? {})),
        );
        timer = setInterval(() => {
          const text = read(picture);
          if (text) found(text);
        }, READ_EVERY_MS);
      })
      .catch((error: Error) => setProblem(error.name === 'NotAllowedError' ? 'denied' : 'absent'));
    return () => {
      closed = true;
      clearInterval(timer);
      void Promise.allSettled([
        camera.then((stream) => stream.getTracks().forEach((track) => track.stop())),
      ]);
    };
  }, [found]);

  const toggle = (): void => {
    const advanced = [{ torch: !lit } as MediaTrackConstraintSet];
    void torchTrack?.applyConstraints({ advanced }).then(() => setLit(!lit));
  };

  if (problem) return fallback(problem);
  return frame(
    <Viewfinder torch={torchTrack && { on: lit, toggle }}>
      <video ref={video} autoPlay muted playsInline aria-hidden style={PICTURE} />
    </Viewfinder>,
  );
}

const PICTURE: CSSProperties = {
  height: '100%',
  objectFit: 'cover',
  position: 'absolute',
  width: '100%',
};
