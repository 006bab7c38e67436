export interface EditorSheetProps {
  isVisible: boolean;
  onClose: () => void;
}
