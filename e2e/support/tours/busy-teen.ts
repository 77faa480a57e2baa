import { addDays, addMonths } from '@/src/domain/calendar';
import { saveCategory } from '@/src/domain/categories';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { setOwnPocketMoney } from '@/src/domain/schedules/pocket-money';
import { repeatEntry } from '@/src/domain/schedules/repeats';
import { TestNotebook } from '@/test/test-notebook';

import { today } from '../notebook';

/** A little of everything that a screen can show. */
export function busyTeen(): Notebook {
	const teen = new TestNotebook(today());
	const lastMonth = addMonths(today(), -1);
	const food = teen.notebook.categories.get(teen.category('food'))!;
	teen.run(saveCategory({ ...food, limitMinor: 25_00 }));
	teen.run(
		setOwnPocketMoney({
			mode: 'regular',
			period: 'weekly',
			amountMinor: 10_00,
			startDate: addDays(today(), 3),
		})
	);

	teen.earn(1250_00, { note: 'Job', date: lastMonth });
	teen.spend(12_00, { date: lastMonth });
	teen.spend(31_70, { note: 'Lunch' });
	const gym = teen.spend(19_99, { note: 'Gym', categoryId: teen.category('care') });
	teen.run(repeatEntry(teen.entry(gym), 'monthly'));

	const bike = teen.goal(950_00, { name: 'Bike', deadline: addMonths(today(), 2) });
	teen.deposit(bike, 60_00, lastMonth);
	teen.earn(35_00, { goalId: bike });
	teen.deposit(teen.goal(15_00, { name: 'Book' }), 15_00);
	teen.goal(180_00, { name: 'Camp' });
	return teen.notebook;
}
