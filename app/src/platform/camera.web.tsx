import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { CodeCameraProps } from './camera';
import { codesIn, loadDecoder } from './decode-codes.web';

const betweenFramesMs = 100;
const wanted = { video: { facingMode: 'environment', width: { ideal: 1280 } } };

export function CodeCamera({ onCodes, onState }: CodeCameraProps): ReactElement {
  const view = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCodes);

  useEffect(() => {
    let isShown = true;
    // It downloads while the guest answers the prompt, aims, or looks for a picture.
    loadDecoder().catch(() => undefined);

    async function scan(video: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia(wanted);
      stop = () => stream.getTracks().forEach((track) => track.stop());
      if (!isShown) return stop();
      video.srcObject = stream;
      await video.play();
      onState('running');

      while (isShown) {
        const texts = await codesIn(video, video.videoWidth, video.videoHeight);
        if (isShown && texts.length > 0) report(texts);
        await new Promise((resolve) => setTimeout(resolve, betweenFramesMs));
      }
    }

    let stop = (): void => undefined;
    scan(view.current as HTMLVideoElement).catch((error: Error) => {
      stop();
      if (isShown) onState(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
    });
    return () => {
      isShown = false;
      stop();
    };
  }, [onState]);

  return (
    <video
      ref={view}
      aria-hidden
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
