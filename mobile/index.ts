import './src/services/zodConfig';
import './src/services/startup';
import './src/features/checkin/services/waitingService';
import './entry';
