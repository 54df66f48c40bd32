import type { CSSProperties, ReactElement } from 'react';

const COVER: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A plain element: expo-image measures and animates each picture, which slows a list. */
export function Picture({ uri }: { uri: string }): ReactElement {
  return (
    <img
      // A recycled row must not show its last picture while the next one loads.
      key={uri}
      src={uri}
      alt=""
      loading="lazy"
      decoding="async"
      draggable={false}
      style={COVER}
      onError={({ currentTarget }) => (currentTarget.hidden = true)}
    />
  );
}

/** The relay forbids a browser to keep any. */
export async function forgetPictures(): Promise<void> {}
