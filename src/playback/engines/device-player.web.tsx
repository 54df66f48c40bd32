import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { MediaPlayer } from './media-player';

type WebPlayer = VideoPlayer & { mountVideoView(element: HTMLVideoElement): void };

let shared: (MediaPlayer & { element: HTMLVideoElement; parking: HTMLElement }) | undefined;

/**
 * On the web expo-video plays only through mounted elements, and its view reloads the source when
 * it renders again. So one element lives outside React, and screens borrow it.
 */
export function devicePlayer(): NonNullable<typeof shared> {
  if (shared) return shared;
  const element = document.createElement('video');
  element.playsInline = true;
  element.style.cssText = 'width:100%;height:100%;object-fit:contain';
  // expo-video drops this promise, which rejects when a load is replaced or fails.
  const play = element.play.bind(element);
  element.play = () => play().catch(() => undefined);

  const parking = document.createElement('div');
  parking.hidden = true;
  parking.append(element);
  document.body.append(parking);

  const player = createVideoPlayer(null) as WebPlayer;
  player.mountVideoView(element);
  const playsHls = element.canPlayType('application/vnd.apple.mpegurl') !== '';
  shared = { player, playsHls, element, parking };
  return shared;
}

/** Shows the picture, filling its parent. */
export function VideoSurface(): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  // An element that is moved within one task keeps playing.
  useLayoutEffect(() => {
    const { element, parking } = devicePlayer();
    frame.current?.append(element);
    return () => parking.append(element);
  }, []);
  return <div ref={frame} style={{ position: 'absolute', inset: 0 }} />;
}
