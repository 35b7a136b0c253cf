import DoubleTapGuard from './DoubleTapGuard';
import ToastHost from './ToastHost';

/** What the shared components need above every screen. */
export default function Overlays() {
    return (
        <>
            <ToastHost />
            <DoubleTapGuard />
        </>
    );
}
