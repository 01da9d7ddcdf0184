import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import TramFront from 'lucide-react-native/icons/tram-front';

export const TRAVEL_MODES = {
	walk: { label: 'Walk', icon: Footprints },
	drive: { label: 'Drive', icon: Car },
	transit: { label: 'Transit', icon: TramFront },
	cycle: { label: 'Cycle', icon: Bike },
};
