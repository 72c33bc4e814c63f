import { ScanCamera } from "../scanner/scan-camera";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

interface IsbnScanSheetProps {
  onScan(isbn: string): void;
  onClose(): void;
}

export function IsbnScanSheet({ onScan, onClose }: IsbnScanSheetProps) {
  return (
    <Sheet visible title="Scan ISBN" onClose={onClose}>
      <ScanCamera kind="isbn" size="large" onScan={onScan} />
      <Text variant="detail" color="inkSoft">
        Point the camera at the barcode on the back cover, or type the number above it into the
        search field.
      </Text>
    </Sheet>
  );
}
