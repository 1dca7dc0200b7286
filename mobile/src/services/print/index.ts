export * from './printout';
export * from './sharePdf';
