import { PairedView } from '../components/display/PairedView.js';
import { PairingView } from '../components/display/PairingView.js';
import { useDisplay } from '../hooks/useDisplay.js';
import { useFullScreen } from '../hooks/useFullScreen.js';
import { useGoBack } from '../hooks/useGoBack.js';
import { useKeepAwake } from '../hooks/useKeepAwake.js';

export default function DisplayScreen() {
  const display = useDisplay();
  const fullScreen = useFullScreen();
  const goBack = useGoBack();
  useKeepAwake();

  if (display.phase === 'paired') return <PairedView display={display} fullScreen={fullScreen} />;
  return <PairingView {...display} fullScreen={fullScreen} onLeave={goBack} />;
}
