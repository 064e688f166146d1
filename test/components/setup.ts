import '../../dev/preview/fonts.css';
import '../../dev/preview/phone/controls.css';
