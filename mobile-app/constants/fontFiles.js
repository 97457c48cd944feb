import bold from '../assets/fonts/Inter-Bold.ttf';
import regular from '../assets/fonts/Inter-Regular.ttf';
import semibold from '../assets/fonts/Inter-SemiBold.ttf';
import { fonts } from './theme.js';

export const fontFiles = { [fonts.regular]: regular, [fonts.semibold]: semibold, [fonts.bold]: bold };
