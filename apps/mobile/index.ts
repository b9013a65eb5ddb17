import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import './global.css';
import './web.css';

registerRootComponent(Root);
