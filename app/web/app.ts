import { App } from '../src/shell/app';
import { mount } from './mount';

mount(App, {});
