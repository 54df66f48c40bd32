import { createVideo, displayTitle, type Video } from '@/domain/video';
import { NOT_A_VIDEO, requireCount, type Found } from './found';
import { videoIdOf } from './ids';
import { eachLine, secondsOf } from './text';

/** `#EXTINF:seconds attributes,Artist - Title`, where a quoted attribute may hold commas. */
const INFO = /^#EXTINF:\s*(-?[\d.]+)?(?:"[^"]*"|[^",])*,?(.*)$/i;

function detailsOf(info: string): Pick<Video, 'title' | 'creatorName' | 'durationSec'> {
  const [, seconds, label = ''] = INFO.exec(info) ?? [];
  const [, creatorName = '', title = label] = /^(.+?(?: - Topic)?) - (.+)$/.exec(label) ?? [];
  return {
    title: title.trim(),
    creatorName: creatorName.trim(),
    durationSec: secondsOf(seconds),
  };
}

/** Extended M3U. Meld writes no addresses, and puts each id in a `#YTM:` comment. */
export async function readM3u(text: string, fileName: string, found: Found): Promise<void> {
  const videos: Video[] = [];
  let name: string | null = null;
  let info = '';
  let wasTakenFromComment = false;

  function take(location: string): void {
    const videoId = videoIdOf(location);
    const details = detailsOf(info);
    // Our own export writes a stand-in for a title that is not known yet.
    if (videoId && details.title === displayTitle({ videoId, title: '' })) details.title = '';
    if (videoId) videos.push(createVideo({ videoId, ...details }));
    else found.leaveOut(details.title || location, NOT_A_VIDEO);
    requireCount(videos.length, 'items');
    info = '';
  }

  await eachLine(text, found.progress, (raw) => {
    const line = raw.trim();
    if (/^#PLAYLIST:/i.test(line)) {
      name = line.slice('#PLAYLIST:'.length);
    } else if (/^#EXTINF/i.test(line)) {
      if (info) take('');
      info = line;
      wasTakenFromComment = false;
    } else if (line.startsWith('#YTM:')) {
      take(line.slice('#YTM:'.length));
      wasTakenFromComment = true;
    } else if (!line.startsWith('#')) {
      if (!wasTakenFromComment) take(line);
      wasTakenFromComment = false;
    }
  });
  if (info) take('');
  const isEmptyList = found.leftOut.length === 0 && name !== null;
  if (videos.length > 0 || isEmptyList) found.addPlaylist({ name, fileName, videos });
}
