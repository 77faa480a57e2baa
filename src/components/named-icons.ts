import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import Banknote from 'lucide-react-native/icons/banknote';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Cake from 'lucide-react-native/icons/cake';
import Camera from 'lucide-react-native/icons/camera';
import Candy from 'lucide-react-native/icons/candy';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Cat from 'lucide-react-native/icons/cat';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import Cookie from 'lucide-react-native/icons/cookie';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Dices from 'lucide-react-native/icons/dices';
import Dog from 'lucide-react-native/icons/dog';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Earth from 'lucide-react-native/icons/earth';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import Glasses from 'lucide-react-native/icons/glasses';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Guitar from 'lucide-react-native/icons/guitar';
import Hamburger from 'lucide-react-native/icons/hamburger';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import KeyRound from 'lucide-react-native/icons/key-round';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Laptop from 'lucide-react-native/icons/laptop';
import Luggage from 'lucide-react-native/icons/luggage';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Monitor from 'lucide-react-native/icons/monitor';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Package from 'lucide-react-native/icons/package';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Piano from 'lucide-react-native/icons/piano';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Receipt from 'lucide-react-native/icons/receipt';
import Rocket from 'lucide-react-native/icons/rocket';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scissors from 'lucide-react-native/icons/scissors';
import Scooter from 'lucide-react-native/icons/scooter';
import Shapes from 'lucide-react-native/icons/shapes';
import Ship from 'lucide-react-native/icons/ship';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sofa from 'lucide-react-native/icons/sofa';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Speaker from 'lucide-react-native/icons/speaker';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Tablet from 'lucide-react-native/icons/tablet';
import Tag from 'lucide-react-native/icons/tag';
import Tent from 'lucide-react-native/icons/tent';
import Ticket from 'lucide-react-native/icons/ticket';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Wallet from 'lucide-react-native/icons/wallet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Watch from 'lucide-react-native/icons/watch';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { Glyph } from './ui/icon';

/** The icons that a category or goal can have, by stored name, with like things together. */
const GLYPHS = {
	utensils: Utensils,
	pizza: Pizza,
	hamburger: Hamburger,
	sandwich: Sandwich,
	salad: Salad,
	soup: Soup,
	croissant: Croissant,
	apple: Apple,
	cookie: Cookie,
	candy: Candy,
	'ice-cream-cone': IceCreamCone,
	cake: Cake,
	popcorn: Popcorn,
	coffee: Coffee,
	'cup-soda': CupSoda,
	'shopping-basket': ShoppingBasket,
	'shopping-bag': ShoppingBag,
	store: Store,
	package: Package,
	tag: Tag,
	bus: Bus,
	'tram-front': TramFront,
	'train-front': TrainFront,
	car: Car,
	'car-taxi-front': CarTaxiFront,
	fuel: Fuel,
	bike: Bike,
	motorbike: Motorbike,
	scooter: Scooter,
	plane: Plane,
	ship: Ship,
	luggage: Luggage,
	tent: Tent,
	'tree-palm': TreePalm,
	mountain: Mountain,
	earth: Earth,
	'gamepad-2': Gamepad2,
	dices: Dices,
	puzzle: Puzzle,
	'toy-brick': ToyBrick,
	headphones: Headphones,
	music: Music,
	guitar: Guitar,
	piano: Piano,
	'mic-vocal': MicVocal,
	speaker: Speaker,
	clapperboard: Clapperboard,
	tv: Tv,
	ticket: Ticket,
	drama: Drama,
	'party-popper': PartyPopper,
	'ferris-wheel': FerrisWheel,
	camera: Camera,
	palette: Palette,
	smartphone: Smartphone,
	laptop: Laptop,
	monitor: Monitor,
	tablet: Tablet,
	keyboard: Keyboard,
	wifi: Wifi,
	watch: Watch,
	shirt: Shirt,
	footprints: Footprints,
	glasses: Glasses,
	gem: Gem,
	backpack: Backpack,
	sparkles: Sparkles,
	scissors: Scissors,
	bath: Bath,
	pill: Pill,
	'heart-pulse': HeartPulse,
	dumbbell: Dumbbell,
	volleyball: Volleyball,
	'waves-ladder': WavesLadder,
	trophy: Trophy,
	snowflake: Snowflake,
	'graduation-cap': GraduationCap,
	'book-open': BookOpen,
	pencil: Pencil,
	'flask-conical': FlaskConical,
	languages: Languages,
	house: House,
	'key-round': KeyRound,
	sofa: Sofa,
	bed: Bed,
	zap: Zap,
	'washing-machine': WashingMachine,
	wrench: Wrench,
	sprout: Sprout,
	'flower-2': Flower2,
	dog: Dog,
	cat: Cat,
	'paw-print': PawPrint,
	gift: Gift,
	heart: Heart,
	'hand-heart': HandHeart,
	users: Users,
	baby: Baby,
	briefcase: Briefcase,
	wallet: Wallet,
	'piggy-bank': PiggyBank,
	coins: Coins,
	banknote: Banknote,
	'credit-card': CreditCard,
	landmark: Landmark,
	receipt: Receipt,
	umbrella: Umbrella,
	rocket: Rocket,
	star: Star,
	shapes: Shapes,
};

export type IconName = keyof typeof GLYPHS;

export const ICON_NAMES = Object.keys(GLYPHS) as IconName[];

/** A name from a later release, such as on a child's newer phone, gets a plain icon. */
export function glyphNamed(name: string): Glyph {
	return Object.hasOwn(GLYPHS, name) ? GLYPHS[name as IconName] : Shapes;
}
