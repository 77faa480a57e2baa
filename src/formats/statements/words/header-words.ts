import { vocabulary } from './vocabulary';

/** What banks call the columns that hold dates and money. Each list runs through our languages. */
export const HEADER = {
	date: vocabulary(`
		date*, dt, day, time*, created, posted, fecha*, *datum*, buchung, buchungstag, *bucht am,
		data, dia, kelt, ημερομηνία, ημ νία, *dag, *dagen, *dato, bokført, bogført, bokförd,
		*päivä*, pvm, tarih*, дата, تاريخ, التاريخ, תאריך, तारीख*, दिनांक, तिथि, วันที่, วัน, ngày,
		tanggal, tgl, 日, 时间, 時間, 날짜, 일자, 일시, 거래일, 이용일`),
	/** The day interest starts, or any other date than the day of the payment. */
	sideDate: vocabulary(`
		value, interest, due, statement, period, initial, final, settle*, clear*, valor, valeur,
		*valuation, bewertung*, valutazione, valuta*, wert*, rente*, waluty, valuty, splatnosti,
		értéknap, αξίας, arvo*, valör, валютирования, валютування, الاستحقاق, ערך, חיוב, hiệu lực,
		起息, 支払日`),
	amount: vocabulary(`
		amount*, amt, sum, value, gross, net, total, importe, monto, cantidad, montant, somme,
		*betrag*, umsatz, brutto, netto, importo, ammontare, valor, quantia, montante, *bedrag,
		kwota, wartość, částka, objem, suma, valoare, *összeg*, ποσό*, *belopp*, summa, *beløb*,
		*beløp*, *määrä, tutar*, miktar, meblağ, сумма, сума, مبلغ, المبلغ, القيمة, סכום, राशि, रकम,
		रक़म, จำนวนเงิน, ยอดเงิน, số tiền, jumlah, nominal, mutasi, 金額, 正味, 金额, 发生额,
		금액`),
	debit: vocabulary(`
		debit*, dr, withdraw*, out, outflow*, outgoing*, spent, spend*, expense*, cargo*, debe,
		retiro*, egreso*, gasto*, retrait*, dépense*, sortie*, soll, belastung*, lastschrift*,
		ausgang, ausgänge, ausgabe*, addebit*, uscit*, dare, saída*, despesa*, debet*, af, uit,
		uitgave*, obciążeni*, wydat*, wypłat*, výdaj*, odchozí, plăți, cheltuial*, terhelés*,
		kiadás*, χρέωση, χρεώσεις, έξοδ*, uttag, ut, utgift*, hævet, ud, udgift*, uttak, otto, otot,
		veloitus, meno, menot, borç, gider, çıkan, дебет*, расход*, разход, списани*, витрат*,
		списання, مدين, سحب, مصروف*, *חובה, הוצא*, नामे, निकासी, डेबिट, खर्च, ถอน, หักบัญชี, เดบิต,
		รายจ่าย, เงินออก, ghi nợ, phát sinh nợ, tiền ra, rút, keluar, pengeluaran, 出金, 引出,
		引き出, 支払, 利用金額, 利用額, 払出, 支出, 提款, 借方, 출금, 이용금액, 지출, 찾으신`),
	credit: vocabulary(`
		credit*, cr, deposit*, money in, paid in, in amount, inflow*, incoming*, received, income,
		lodgement*, abono*, haber, ingreso*, dépôt*, recette*, entrée*, haben, gutschrift*, eingang,
		eingänge, einnahme*, accredit*, entrat*, avere, entrada*, receita*, bij, inkomst*, uznani*,
		wpływ*, wpłat*, przych*, kredit*, příjem, příjmy, příchozí, încasări, venit*, jóváírás*,
		bevétel*, πίστωση, πιστώσεις, έσοδ*, insättning*, indsat, ind, indtægt*, innskudd, inn,
		inntekt*, pano, panot, hyvitys, tulo, tulot, alacak, gelir, giren, кредит*, приход*,
		поступлени*, зачислени*, доход*, надходження, зарахування, دائن, إيداع, دخل, *זכות, הכנס*,
		जमा, क्रेडिट, आय, ฝาก, เข้าบัญชี, เครดิต, รายรับ, เงินเข้า, ghi có, phát sinh có, tiền vào,
		masuk, pemasukan, 入金, 預入, 預り, 預かり, 預け, 受取, 受入, 払戻, 収入, 收入, 存入, 存款,
		贷方, 입금, 수입, 맡기신`),
	/** One word for money that goes either way, which holds a word for one of them. */
	bothWays: vocabulary(`
		in out, out in, 入出金, 출입금, 입출금, 收支`),
	balance: vocabulary(`
		balance*, bal, running, *saldo*, solde, kontostand, guthaben, disponib*, zůstatek, sold,
		*egyenleg*, υπόλοιπο, behållning, bakiye*, остаток, баланс, залишок, رصيد, الرصيد, יתרה,
		היתרה, शेष, बैलेंस, คงเหลือ, số dư, 残高, 残額, 現在高, 余额, 餘額, 잔액, 잔고`),
	fee: vocabulary(`
		fee, fees, commission*, comis*, frais, *gebühr*, *gebuehr*, entgelt*, tarifa*, kosten,
		opłat*, prowizj*, poplat*, díj, προμήθεια, avgift*, gebyr*, palkkio, kulut, ücret, masraf,
		комисси*, комісі*, رسوم, الرسوم, עמלה, शुल्क, ค่าธรรมเนียม, phí, biaya, 手数料, 手续费,
		服务费, 手續費, 수수료`),
	/** The price abroad, before it was changed into the account's currency. */
	foreign: vocabulary(`
		orig*, foreign, local, exchange*, conversion, fx, asset, extranjera, étrangère, ursprung*,
		fremd*, estera, estrangeira, oorspronkelijk*, vreemde, oryginal*, původní, eredeti, αρχικό,
		utländsk*, oprindelig*, opprinnelig*, alkuperäinen, döviz, валюте операции, валюті операції,
		валюті транзакції, الأصلي, מקורי, मूल, ต่างประเทศ, nguyên tệ, asli, 現地, 外貨, 原币, 外币,
		외화, 현지`),
	/** What really left or reached the account, fees included. */
	settled: vocabulary(`
		net, netto, neto, total, account, billed, billing, native, settle*, cuenta, compte, konto*,
		conto, líquido, rachunku, účtu, zaúčtovaná, счета, платежа, карты, рахунку, картки, חיוב,
		正味, 入账, 记账, 实付`),
	/** An amount with its fee inside it. */
	inclusive: vocabulary('net, neto, netto, total, líquido, incl, including, 正味'),
	/** What is left of a sale. */
	net: vocabulary('net, neto, netto, líquido, payout, 正味'),
	/** A share of the amount, or a reward for it. */
	part: vocabulary(`
		tax*, vat, gst, iva, tva, mwst, btw, moms, ндс, 税, tip, subtotal, round*, округл*,
		discount*, 优惠, 할인, cashback, кэшб*, кешб*, reward*, bonus*, бонус*, miles, ポイント,
		积分, 포인트`),
	cents: vocabulary('cent, cents, centavos, centimes, pence, minor'),
	/** Numbers that aren't money. */
	figure: vocabulary(`
		id, nr, num*, *nummer, code, ref*, rate, account, card, check, cheque, chq, limit, points,
		mcc, tax, vat, taux, *kurs, koers, cambio, číslo, symbol, ks, vs, ss, *szám, номер, курс,
		番号, 号, 번호`),
};

/** What banks call the columns that hold words. */
export const TEXT_HEADER = {
	party: vocabulary(`
		payee, merchant, counter party, counterparty, other party, *name, händler, partner*,
		beneficiar*, vendor, recipient, comercio, nombre, bénéficiaire, tiers, commerçant,
		*empfänger*, *empfaenger*, begünstigter, beguenstigter, esercente, controparte,
		estabelecimento, favorecido, naam, tegenpartij, tegenrekeninghouder, odbiorc*, kontrahent*,
		destinatar*, destinataire, ontvanger, begunstigde, účtu příjemce, název příjemce, protiúčtu,
		protistran*, obchodník*, comerciant, kedvezményezett*, jogosult, δικαιούχος, mottagare,
		namn, modtager, mottaker, navn, *saaja*, alıcı, получатель, контрагент, отримувач, المستفيد,
		בית העסק, בית עסק, प्राप्तकर्ता, ร้านค้า, ผู้รับ, người nhận, penerima, 名前, 店名, 店舗,
		利用先, 利用箇所, 取引先, 对方, 对手, 商户, 商店, 가맹점, 이용하신곳, 받는분, 거래처`),
	/** Who paid, which for money out is the account's own holder. */
	payer: vocabulary(`
		payer, sender, debtor, source name, remitente, ordenante, émetteur, auftraggeber*,
		zahlungspflichtige*, absender, ordinante, mittente, remetente, pagador, afzender, nadawc*,
		plátce, plătitor, küldő, αποστολέας, avsändare, afsender, avsender, maksaja*, gönderen,
		плательщик*, отправитель, платник*, المرسل, השולח, प्रेषक, ผู้โอน, người gửi, pengirim,
		振込人, 付款人, 付款方名, 보낸분, 입금자`),
	description: vocabulary(`
		desc*, narrati*, particulars, detail*, title, summary, concepto, detalle*, movimiento,
		libellé*, intitulé, verwendungszweck, beschreibung*, causale, dettagli*, histórico,
		lançamento, título, *omschrijving*, opis*, tytuł*, popis*, detalii, leírás, közlemény,
		περιγραφή, αιτιολογία, beskrivning, rubrik, specifikation, beskrivelse, forklaring, selitys,
		kuvaus, otsikko, açıklama*, описание, назначение, основание, опис, призначення, деталі,
		الوصف, البيان, التفاصيل, תיאור, תאור, פרטים, विवरण, รายละเอียด, คำอธิบาย, mô tả, nội dung,
		diễn giải, keterangan, deskripsi, uraian, 内容, 摘要, 詳細, 説明, 商品, 说明, 說明, 描述,
		적요, 내용, 내역`),
	note: vocabulary(`
		memo*, note, notes, comment*, remark*, message, *text, *tekst, texto, texte, testo, teksti,
		szöveg, текст, info*, referen*, purpose, reason, label, nota, notas, más datos, notă,
		notiță, observa*, communication*, motif, notiz*, artikelbezeichnung, operazione,
		mededeling*, notitie, notatka, poznámka, zpráva, megjegyzés, jegyzet, σημείωση, anteckning,
		meddelande, notat, melding, viesti, muistiinpano, not, заметка, комментарий, примечание,
		нотатка, примітка, коментар, ملاحظ*, الملاحظ*, הער*, नोट, टिप्पणी, หมายเหตุ, บันทึก, โน้ต,
		รายการ, ghi chú, catatan, メモ, 備考, 备注, 備註, 附言, 메모`),
	/** Words that turn a description's header into something else: "Payee account", "Card name". */
	aside: vocabulary(`
		id, iban, bic, number, *code, account, address, *mail, correo, city, state, country,
		*holder, on card, card name, fee, member, user*, bank*, type, status, *konto*, *nummer,
		adres*, compte, cuenta, rekening, rachun*, numer, číslo, kód, *szám*, címe, *tilinumero,
		номер, счет*, ช่องทาง, アドレス, 账号, 계좌`),
	category: vocabulary(`
		categor*, kategor*, κατηγορία, luokka, категори*, категорі*, الفئة, فئة, التصنيف, קטגוריה,
		श्रेणी, कैटेगरी, หมวด, danh mục, カテゴリ, 分類, 分类, 类别, 카테고리, 분류`),
	currency: vocabulary(`
		currency, currency code, ccy, moneda, divisa, devise, währung, moeda, waluta, měna, валюта,
		通貨, 币种, 통화`),
	status: vocabulary(`
		*status*, state, estado, statut, état, stato, situação, stan, stav, stare, állapot, státusz,
		κατάσταση, tila, durum*, статус, состояние, стан, الحالة, סטטוס, מצב, स्थिति, สถานะ,
		trạng thái, 状態, 状況, ステータス, 状态, 狀態, 상태`),
	type: vocabulary(`
		type, transaction type, direction, tipo, sens, typ, art, umsatztyp, soort, rodzaj, druh,
		tip, típus, τύπος, είδος, tyyppi, laji, tür, тип, النوع, סוג, प्रकार, ประเภท, loại, jenis,
		tipe, 種類, 種別, 区分, 类型, 類型, 유형, 종류, 구분`),
	/** How something was paid, where "Credit" is a kind of card. */
	means: vocabulary(
		'card, account, method, forma, método, meio, moyen, zahlungsmittel, 方法, 方式'
	),
	/** What a bank account's statement has, and a card's doesn't. */
	transfer: vocabulary(`
		iban, bic, swift, sort code, tegenrekening, protiúčtu, számlaszám*, value date, fecha valor,
		date de valeur, valutadatum, wertstellung, data valuta, rentedatum`),
	security: vocabulary(`
		symbol, ticker, isin, cusip, wkn, security, instrument, fund, asset, per share, courtage,
		symbole, símbolo, wertpapier, ativo, värdepapper, verdipapir, værdipapir, тикер, 銘柄, 证券,
		交易对, 종목`),
	quantity: vocabulary(`
		quantity, qty, shares, units, quantité, qté, stück*, anzahl, quantità, quantidade, aantal,
		antal*, cantidad, ilość, количество, 数量, 수량`),
};
