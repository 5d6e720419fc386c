const { default: LibraryMock } = jest.requireActual('@gorhom/bottom-sheet/mock');

/** The library's mock ignores `footerComponent`. */
export function BottomSheetMock({ footerComponent: Footer, children, ref }) {
  return (
    <LibraryMock ref={ref}>
      {children}
      {Footer && <Footer />}
    </LibraryMock>
  );
}
