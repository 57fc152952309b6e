// The library's mock renders a sheet in place. This one adds the portal of the real component.
const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');

export const { BottomSheetBackdrop, BottomSheetView } = libraryMock;
export const BottomSheetModalProvider = PortalProvider;

export class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}
