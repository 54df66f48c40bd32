import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.resolve('.cache/media');
const made = new Map<string, Promise<string>>();

const ffmpeg = (cwd: string, args: string) =>
  promisify(execFile)('ffmpeg', ['-v', 'error', ...args.split(' ')], { cwd });

/** Fills a folder once. It appears whole, because test workers share it. */
function folder(name: string, fill: (draft: string) => Promise<unknown>) {
  const target = path.join(ROOT, name);
  async function make() {
    if (existsSync(target)) return target;
    await mkdir(ROOT, { recursive: true });
    const draft = await mkdtemp(`${target}-`);
    await fill(draft);
    await rename(draft, target).catch(() => rm(draft, { recursive: true }));
    return target;
  }
  if (!made.has(name)) made.set(name, make());
  return made.get(name) as Promise<string>;
}

/** Twelve seconds of a plucked arpeggio over a drone, with a moving picture. */
function loop() {
  const tune =
    '0.25*sin(2*PI*220*pow(2\\,floor(mod(floor(t*4)*2\\,5)*2.4)/12)*t)*exp(-9*mod(t\\,0.25))+0.08*sin(2*PI*110*t)';
  return folder('loop', (draft) =>
    Promise.all([
      ffmpeg(draft, `-f lavfi -i aevalsrc=${tune}:s=32000:d=12 -c:a aac -b:a 32k sound.aac`),
      ffmpeg(
        draft,
        '-f lavfi -i testsrc2=s=320x180:r=6:d=12 -c:v libx264 -crf 38 -g 6 -bf 0 -pix_fmt yuv420p picture.mp4',
      ),
    ]),
  );
}

/** A folder with `index.m3u8` and its segments, or with `audio.m4a`, of the given length. */
export async function generatedMedia(kind: 'sound' | 'picture' | 'file', seconds: number) {
  await loop();
  const input = `-stream_loop -1 -i ../loop/${kind === 'picture' ? 'picture.mp4' : 'sound.aac'} -t ${seconds} -c copy`;
  const output =
    kind === 'file'
      ? '-movflags +faststart audio.m4a'
      : '-muxdelay 0 -f hls -hls_time 5 -hls_playlist_type vod -hls_segment_filename %d.ts index.m3u8';
  return folder(`${kind}-${seconds}`, (draft) => ffmpeg(draft, `${input} ${output}`));
}
