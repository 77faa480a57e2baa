import { vocabulary } from './vocabulary';

const MONTHS = [
	`jan*, jän*, ene, enero, gen, gennaio, sty*, led, leden, ledna, ian*, ιαν*, tammi*, oca, ocak,
	янв*, січ*, يناير, كانون الثاني, *ינו*, जन*, ม ค, มกราคม`,
	`feb*, fév*, lut*, úno*, φεβ*, helmi*, şub, şubat, фев*, лют*, فبراير, شباط, *פבר*, फ़र*, फर*,
	ก พ, กุมภาพันธ์`,
	`mar, march, mars, marzo, märz, mrz, março, maart, mrt, marzec, marca, mart, martie, márc,
	március, marts, maret, bře*, μαρ*, maalis*, мар*, бер*, مارس, آذار, *מרץ, मार्च, มี ค, มีนาคม`,
	`apr*, abr*, avr*, kwi*, dub*, απρ*, huhti*, nis, nisan, апр*, кві*, أبريل, نيسان, *אפר*, अप्र*,
	เม ย, เมษายน`,
	`may, mayo, mai, mag, maggio, maio, mei, maj, maja, május, kvě*, μαι*, touko*, mayıs, май, мая,
	тра*, مايو, أيار, *מאי, मई, พ ค, พฤษภาคม`,
	`jun*, juin, giu, giugno, cze*, čvn, červen, června, iun*, ιουν*, kesä*, haz, haziran, июн*,
	чер*, يونيو, حزيران, *יוני, जून, มิ ย, มิถุนายน`,
	`jul*, juil*, lug, luglio, lip*, čvc, červenec, července, iul*, ιουλ*, heinä*, tem, temmuz, июл*,
	лип*, يوليو, تموز, *יולי, जुल*, ก ค, กรกฎาคม`,
	`aug*, ago*, aoû*, sie, sierp*, srp*, αυγ*, elo, elok*, ağu*, авг*, сер*, أغسطس, آب, *אוג*, अग*,
	ส ค, สิงหาคม`,
	`sep*, set, sett*, setembro, setiembre, wrz*, zář*, szep*, σεπ*, syys*, eyl*, сен*, вер*, سبتمبر,
	أيلول, *ספט*, सित*, ก ย, กันยายน`,
	`oct*, okt*, ott, ottobre, out, outubro, paź*, říj*, οκτ*, loka*, eki, ekim, окт*, жов*, أكتوبر,
	تشرين الأول, *אוק*, अक्*, ต ค, ตุลาคม`,
	`nov*, lis, listop*, noi*, νοε*, marras*, kas, kasım, ноя*, лис*, نوفمبر, تشرين الثاني, *נוב*,
	नव*, พ ย, พฤศจิกายน`,
	`dec*, dic*, dez*, des, desember, gru*, pro, prosin*, δεκ*, joulu*, ara, aralık, дек*, гру*,
	ديسمبر, كانون الأول, *דצמ*, दिस*, ธ ค, ธันวาคม`,
].map(vocabulary);

/** 1 to 12 for the month that these words name in any of our languages, or else 0. */
export function monthNamed(words: string): number {
	return MONTHS.findIndex((month) => month.foundIn(words)) + 1;
}
