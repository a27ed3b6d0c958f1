/** pdfmake's type definitions load the DOM's `FormData`, which lacks React Native's upload of a file by URI. */
interface FormData {
  append(name: string, file: { uri: string; type: string; name: string }): void;
}
