import '../../dev/preview/fonts.css';
