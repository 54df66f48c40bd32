import { useDeferredValue, type CSSProperties, type ReactElement } from 'react';

const COVER: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A plain element: expo-image measures and animates each picture, which slows a list. */
export function Picture({ uri }: { uri: string }): ReactElement | null {
  // No picture arrives in time for the first frame, so asking for it waits too. A recycled row
  // loses its last picture meanwhile.
  if (useDeferredValue(uri, '') !== uri) return null;
  return (
    <img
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
