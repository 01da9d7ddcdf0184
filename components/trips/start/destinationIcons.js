import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';

export const DESTINATION_ICONS = {
	station: TrainFront,
	airport: Plane,
	landmark: Landmark,
	home: House,
	work: Briefcase,
	pin: MapPin,
};
