import { vocabulary } from './vocabulary';

/** What banks write in rows. Each list runs through our languages. */
export const CELL = {
	/** Directions that the words for debit and credit columns don't cover. */
	out: vocabulary(`
		d, χ, db, dbit, deb, s, sent, paid out, money out, spesa, uitgaand, wydatek, cheltuieli,
		udbetaling, utbetaling, مصروف, ख़र्च, व्यय, จ่าย, chi, chi tiêu, khoản chi, nợ, 借, 支,
		转出, 支払い`),
	in: vocabulary(`
		c, k, h, π, crdt, cred, in, revenu*, rentrée*, inkomend, indbetaling, innbetaling,
		пополнение, дохід, поповнення, आमदनी, รับ, thu, thu nhập, khoản thu, có, 贷, 收, 转入`),
	/** A wallet's word for money that moved between its holder's own accounts. */
	neutral: vocabulary('neutral, 不计收支, 中性交易, 其他'),
	not: vocabulary(
		'not, no, non, não, nicht, niet, nie, nem, nu, ej, inte, ikke, ei, не, ไม่, không, 未, 不'
	),
	/** These mean "booked" in a column of statuses, but are too common to show that it is one. */
	paid: vocabulary(
		'done, ok, paid, charged, refunded, sent, received, deposited, issued, *reconciled, 已'
	),
	booked: vocabulary(`
		success*, succeeded, approved, accepted, confirmed, processed, executed, posted, booked,
		complete*, cleared, settled, completad*, effectué*, comptabilisé*, gebucht, abgeschlossen,
		contabiliz*, eseguit*, concluíd*, voltooid, geboekt, zaksięgowan*, zrealizowan*, zaúčtován*,
		proveden*, finalizat*, könyvelt, teljesült, ολοκληρώθηκε, utförd, bokförd, udført, bokført,
		toteutunut, tamamlandı, исполнен*, выполнен*, виконан*, مكتمل*, הושלם, सफल, สำเร็จ,
		thành công, berhasil, 完了, 成功, 완료`),
	pending: vocabulary(`
		pending, pend, processing, in progress, reserved, authori*, on hold, uncleared, unposted,
		scheduled, pendiente, retenido, en attente, en cours, à venir, vorgemerkt*, ausstehend,
		offen, in attesa, in sospeso, prenotat*, autorizzato, non contabilizzato, pendente,
		agendado, in behandeling, gereserveerd, in afwachting, oczekując*, blokad*, nierozliczon*,
		čekající, blokace, nezaúčtován*, în așteptare, în curs, függő*, zárolt, foglalt, εκκρεμ*,
		reserver*, preliminär*, prel, väntar, venter, afventer, ventende, varaus, katevaraus,
		odottaa, bekle*, provizyon*, в обработке, ожида*, в обробці, очіку*, معلق*, قيد الانتظار,
		ממתין, בהמתנה, लंबित, รอดำเนินการ, đang chờ, đang xử lý, chờ xử lý, tertunda, menunggu,
		保留, 未確定, 処理中, 处理中, 待处理, 等待, 未入账, 대기, 처리중`),
	/** Unlike `pending`, these can't be part of a shop's name, so they count in a description. */
	hold: vocabulary(`
		pending transaction, authorisation only, authorization only, skyddat belopp, prel kortköp,
		reservert transaksjon, katevaraus`),
	declined: vocabulary(`
		declined, denied, failed, error, rejected, cancel*, void*, reverted, expired, rechazad*,
		denegad*, fallid*, anulad*, refusé*, rejeté*, annul*, échoué*, abgelehnt, storniert,
		rückgängig, fehlgeschlagen, rifiutat*, recusad*, negad*, geweigerd, mislukt, geannuleerd,
		odrzucon*, anulowan*, zamítnut*, zrušen*, respins*, refuzat*, anulat*, elutasít*,
		sikertelen, απορρίφθηκε, ακυρώθηκε, nekad, avvisad, makulerad, afvist, slettet, avvist,
		hylätty, peruttu, reddedildi, iptal, başarısız, отклон*, отмен*, ошибка, відхилен*,
		скасован*, مرفوض*, ملغ*, נדחה, נדחתה, בוטל*, अस्वीकृत, विफल, रद्द, ปฏิเสธ, ยกเลิก,
		ไม่สำเร็จ, từ chối, thất bại, đã hủy, ditolak, gagal, dibatalkan, 拒否, 失敗, キャンセル,
		失败, 关闭, 已取消, 거절, 실패, 취소`),
	/** Rows that state a balance, though they may carry a date and an amount. */
	balance: vocabulary(`
		opening balance, closing balance, beginning balance, ending balance, starting balance,
		previous balance, initial balance, balance forward, brought forward, carried forward,
		balance b f, balance c f, balance as, turnover, saldo anterior, saldo inicial, saldo final,
		saldo do dia, saldo total, s a l d o, solde initial, solde final, solde précédent,
		ancien solde, nouveau solde, solde au, anfangssaldo, endsaldo, *schlusssaldo,
		eröffnungssaldo, kontostand, anfangsbestand, endbestand, saldovortrag, tagessaldo,
		saldo iniziale, saldo finale, saldo contabile, beginsaldo, eindsaldo, saldo początkowe,
		saldo końcowe, počáteční zůstatek, konečný zůstatek, sold inițial, sold final,
		nyitó egyenleg, záró egyenleg, nyitóegyenleg, záróegyenleg, προηγούμενο υπόλοιπο,
		νέο υπόλοιπο, ingående saldo, utgående saldo, startsaldo, slutsaldo, inngående saldo,
		alkusaldo, loppusaldo, devreden bakiye, açılış bakiyesi, kapanış bakiyesi, входящий остаток,
		исходящий остаток, остаток на, вхідний залишок, вихідний залишок, залишок на,
		الرصيد الافتتاحي, الرصيد الختامي, رصيد سابق, יתרת פתיחה, יתרת סגירה, प्रारंभिक शेष,
		अंतिम शेष, ยอดยกมา, ยอดยกไป, số dư đầu, số dư cuối, saldo awal, saldo akhir, 繰越, 期初余额,
		期末余额, 上期余额, 이월, likutis, apyvarta, atlikums, apgrozījums, algsaldo, lõppsaldo,
		käive`),
	/** These start many a balance's label, but also "Balance transfer". */
	maybeBalance: vocabulary(`
		balance, saldo, solde, disponib*, zůstatek, egyenleg, υπόλοιπο, bakiye, остаток, залишок,
		رصيد, الرصيد, יתרה, יתרת, số dư`),
	total: vocabulary(`
		total*, subtotal, sum, summe, gesamt*, totaal, razem, suma, celkem, összesen, σύνολο, summa,
		i alt, yhteensä, toplam, итого, всего, разом, всього, المجموع, الإجمالي, סה כ, कुल, รวม,
		tổng, jumlah, 合計, 合计, 总计, 합계`),
	/** Rows that are nearly always money out, or money in. They show which way a file's signs run. */
	purchase: vocabulary(`
		purchase, sale, pos, atm, withdrawal, card payment, debit, compra, achat, retrait,
		cotisation, prlv, kartenzahlung, lastschrift, acquisto, prelievo, betaalautomaat, zakup,
		płatność, nákup, cumpărare, vásárlás, αγορά, kortköp, køb, varekjøp, korttiosto, alışveriş,
		покупка, оплата, شراء, קניה, खरीद, ซื้อ, mua, pembelian, 購入, 消费, 구매`),
	/** On a card's statement this is money in, and on an account's it can be either. */
	repayment: vocabulary(`
		*payment, pmt, pymt, autopay, pago, paiement, *zahlung, pagamento, betaling, spłata,
		splátka, plată, *törlesztés, πληρωμή, *betalning, maksu, ödeme, платеж, платіж, سداد, תשלום,
		भुगतान, ชำระ, thanh toán, pembayaran, 返済, 결제`),
	/** Often money in, but also a ticket or phone credit: enough to doubt a sign, never to settle it. */
	maybeReceipt: vocabulary('return, top up, topup, チャージ'),
	/** How a card's issuer acknowledges a repayment. Nobody who pays a friend writes this. */
	repaymentReceived: vocabulary(`
		payment thank you, payment received, payments and credits, su pago, pago recibido,
		paiement reçu, paiement merci, zahlung erhalten, überweisung erhalten, zahlung besten dank,
		pagamento ricevuto, pagamento recebido, betaling ontvangen, bedankt voor uw betaling,
		betalning mottagen, betaling mottatt`),
	receipt: vocabulary(`
		thank you, payment received, refund*, cashback, salary, payroll, wages, employer,
		payment from, deposit, income, interest applied, interest earned, interest paid, devolución,
		nómina, su pago, remboursement, salaire, revenus, dépôt, reçu, reçus, merci, besten dank,
		erhalten, gutschrift, *erstattung, gehalt, lohn, rimborso, stipendio, recebido, recebida,
		estorno, salário, salaris, terugbetaling, bedankt, ontvangen, ricevuto, recibido, zwrot,
		wpływ*, przychodzący, wynagrodzenie, mzda, salariu, munkabér, μισθ*, lön, lønn, insättning,
		indbetaling, innbetaling, palkka, maaş, iade, зарплата, возврат, пополнение, повернення,
		راتب, משכורת, वेतन, เงินเดือน, lương, gaji, 給与, 返金, 工资, 退款, 还款, 급여, 환불`),
};
