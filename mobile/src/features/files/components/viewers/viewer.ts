export interface ViewerProps {
  uri: string;
  /** What it shows, for screen readers. */
  label: string;
  onError: () => void;
}
