import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WaitView } from '@/components/common';
import { palette, space } from '@/constants';
import { useStableCallback } from '@/hooks';

import type { ViewerProps } from './viewer';
import { ZoomButtons } from './ZoomButtons';

/** The web build copies pdf.js here, because Metro can't bundle it or its worker. */
const LIBRARY = '/pdfjs/pdf.min.mjs';
const WORKER = '/pdfjs/pdf.worker.min.mjs';
const MAX_ZOOM = 4;
/** Safari draws nothing on a canvas much wider than this. */
const MAX_CANVAS_WIDTH = 3000;
const A4_RATIO = 210 / 297;

async function openPdf(url: string): Promise<PDFDocumentProxy> {
  const pdfjs: typeof import('pdfjs-dist') = await import(/* webpackIgnore: true */ LIBRARY);
  pdfjs.GlobalWorkerOptions.workerSrc = WORKER;
  return pdfjs.getDocument({ url, isEvalSupported: false }).promise;
}

interface PageProps {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
}

/** Drawn only while it is in view, so that a long report takes the memory of a few pages. */
function PdfPage({ pdf, number, width }: PageProps): ReactElement {
  const { t } = useTranslation();
  const holder = useRef<HTMLDivElement>(null);
  const [inView, setInView] = useState(false);
  const [ratio, setRatio] = useState(A4_RATIO);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) =>
      setInView(entries.at(-1)?.isIntersecting ?? false),
    );
    if (holder.current) observer.observe(holder.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!inView) return holder.current?.replaceChildren();
    let wanted = true;
    async function draw(): Promise<void> {
      const page = await pdf.getPage(number);
      const pixels = Math.min(width * window.devicePixelRatio, MAX_CANVAS_WIDTH);
      const viewport = page.getViewport({ scale: pixels / page.getViewport({ scale: 1 }).width });
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      Object.assign(canvas.style, { display: 'block', width: '100%' });
      const canvasContext = canvas.getContext('2d');
      if (canvasContext) await page.render({ canvasContext, viewport }).promise;
      const { items } = await page.getTextContent();
      // Screen readers read what a canvas contains.
      canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
      if (!wanted) return;
      setRatio(viewport.width / viewport.height);
      holder.current?.replaceChildren(canvas);
    }
    // Closing the document rejects what is still being drawn.
    void Promise.allSettled([draw()]);
    return () => void (wanted = false);
  }, [pdf, number, width, inView]);

  return (
    <div
      ref={holder}
      role="group"
      aria-label={t('records.viewer.page', { number, pages: pdf.numPages })}
      style={{ ...PAGE, width, height: width / ratio }}
    />
  );
}

export function PdfViewer({ uri, label, onError }: ViewerProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [frameWidth, setFrameWidth] = useState(0);
  const [zoom, setZoom] = useState(1);
  const fail = useStableCallback(onError);

  useEffect(() => {
    const opening = openPdf(uri);
    opening.then(setPdf, () => fail());
    return () => void Promise.allSettled([opening.then((opened) => opened.destroy())]);
  }, [uri, fail]);

  const width = (frameWidth - 2 * space.sm) * zoom;
  return (
    <View
      style={styles.desk}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      {pdf && width > 0 ? (
        <div role="region" aria-label={label} tabIndex={0} style={SCROLLER}>
          {Array.from({ length: pdf.numPages }, (_, index) => (
            <PdfPage key={index} pdf={pdf} number={index + 1} width={width} />
          ))}
        </div>
      ) : (
        <WaitView />
      )}
      <ZoomButtons zoom={zoom} max={MAX_ZOOM} onZoom={setZoom} />
    </View>
  );
}

const SCROLLER = { inset: 0, overflow: 'auto', position: 'absolute' } as const;
const PAGE = { backgroundColor: palette.white, margin: space.sm };

const styles = StyleSheet.create({
  desk: { backgroundColor: palette.lineFirm, flex: 1 },
});
