import { Image } from 'expo-image';
import { QueryBoundary } from '@/components/ui';
import { useUploadedFile } from '@/hooks/useFile';
import PdfViewer from '../PdfViewer';

/** Renders the uploaded photo or PDF at `url` at full size. `style` must give it a height. */
export default function FileContent({ url, title, style }) {
  return (
    <QueryBoundary query={useUploadedFile(url)}>
      {({ uri, isPdf }) =>
        isPdf ? (
          <PdfViewer key={url} uri={uri} title={title} style={style} />
        ) : (
          <Image
            source={uri}
            accessibilityLabel={title}
            contentFit="contain"
            cachePolicy="memory"
            style={style}
          />
        )
      }
    </QueryBoundary>
  );
}
