import { PairedView } from '../components/display/PairedView.js';
import { PairingView } from '../components/display/PairingView.js';
import { useDisplay } from '../hooks/useDisplay.js';
import { useFullScreen } from '../hooks/useFullScreen.js';
import { useKeepAwake } from '../hooks/useKeepAwake.js';
import { useUser } from '../hooks/useServices.js';

export default function DisplayScreen({ navigation }) {
  const display = useDisplay();
  const fullScreen = useFullScreen();
  const start = useUser() ? 'Home' : 'SignIn';
  useKeepAwake();

  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace(start));

  if (display.phase === 'paired') return <PairedView display={display} fullScreen={fullScreen} />;
  return <PairingView {...display} fullScreen={fullScreen} onLeave={leave} />;
}
