import { registerRootComponent } from 'expo';

import { DesktopWindow } from './components/DesktopWindow';
import { startComputerKeyboard } from './input/computerKeyboard';
import { startWindow } from './windowStore';

startComputerKeyboard(window);
startWindow();
registerRootComponent(DesktopWindow);
