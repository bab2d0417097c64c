// pdfkit takes a font that fontkit has opened, which its published types leave out.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    font(opened: import('fontkit').Font, size: number): this;
  }
}
