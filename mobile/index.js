import { registerRootComponent } from 'expo';
import App from './App';
import { withLiveSpeech } from './app/ride/withLiveSpeech';

registerRootComponent(withLiveSpeech(App));
