import { Image } from 'expo-image';
import { Fragment } from 'react';
import { QueryBoundary } from '@/components/ui';
import { useUploadedFile } from '@/hooks/useFile';
import PdfViewer from '../PdfViewer';
import ZoomableView from '../ZoomableView';

/** Renders the uploaded photo or PDF at `url` at full size. `style` must give it a height. */
export default function FileContent({ url, title, zoomable, style }) {
  const PhotoContainer = zoomable ? ZoomableView : Fragment;

  return (
    <QueryBoundary query={useUploadedFile(url)}>
      {({ uri, isPdf }) =>
        isPdf ? (
          <PdfViewer key={url} uri={uri} title={title} style={style} />
        ) : (
          <PhotoContainer>
            <Image
              source={uri}
              accessibilityLabel={title}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={!zoomable}
              style={style}
            />
          </PhotoContainer>
        )
      }
    </QueryBoundary>
  );
}
