import './src/services/zodConfig';
import './src/services/startup';
import './entry';
