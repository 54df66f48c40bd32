import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type Hls from 'hls.js';
import { useLayoutEffect, useRef, useSyncExternalStore, type ReactElement } from 'react';
import { PlayerPair, type PlayerSlot } from './player-pair';

type WebPlayer = VideoPlayer & { mountVideoView(element: HTMLVideoElement): void };
type WebSlot = PlayerSlot & { element: HTMLVideoElement };

const parking = document.createElement('div');

/**
 * On the web expo-video plays only through mounted elements, and its view reloads the source when
 * it renders again. So the elements live outside React, and screens borrow them.
 */
function createSlot(): WebSlot {
  const element = document.createElement('video');
  element.playsInline = true;
  element.preload = 'auto';
  element.style.cssText = 'width:100%;height:100%;object-fit:contain';
  // expo-video drops this promise, which rejects when a load is replaced or fails.
  const play = element.play.bind(element);
  element.play = () => play().catch(() => undefined);
  parking.append(element);

  const player = createVideoPlayer(null) as WebPlayer;
  player.mountVideoView(element);
  let hls: Hls | undefined;
  let latest = 0;

  const replace: PlayerSlot['replace'] = async (source) => {
    const turn = ++latest;
    hls?.destroy();
    hls = undefined;
    // Firefox has no HLS, and Chromium's fails to seek when picture and sound are separate.
    const needsLibrary =
      source?.contentType === 'hls' &&
      (source.hasPicture || !element.canPlayType('application/vnd.apple.mpegurl'));
    if (!needsLibrary) return player.replaceAsync(source?.uri ?? null);

    await player.replaceAsync(null);
    const { default: Library } = await import('hls.js');
    if (turn !== latest) return;
    hls = new Library({ startPosition: source.startSec || -1, backBufferLength: 60 });
    hls.on(Library.Events.ERROR, (_name, { fatal }) => {
      if (fatal) element.dispatchEvent(new Event('error'));
    });
    hls.loadSource(source.uri);
    hls.attachMedia(element);
  };
  return { player, element, replace };
}

let players: PlayerPair<WebSlot> | undefined;

export function devicePlayer(): PlayerPair<WebSlot> {
  if (players) return players;
  parking.hidden = true;
  document.body.append(parking);
  players = new PlayerPair(createSlot);
  // Extensions and assistive tools take the page's first media element for the one that plays.
  players.active.subscribe(({ element }) => parking.prepend(element));
  return players;
}

/** Shows the picture, filling its parent. */
export function VideoSurface(): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const { active } = devicePlayer();
  const { element } = useSyncExternalStore(active.subscribe, active.get);
  // An element that is moved within one task keeps playing.
  useLayoutEffect(() => {
    frame.current?.append(element);
    return () => parking.prepend(element);
  }, [element]);
  return <div ref={frame} style={{ position: 'absolute', inset: 0 }} />;
}

export function canFloatPicture(): boolean {
  return document.pictureInPictureEnabled && devicePlayer().active.get().element.videoWidth > 0;
}

export async function floatPicture(): Promise<void> {
  await devicePlayer().active.get().element.requestPictureInPicture();
}
