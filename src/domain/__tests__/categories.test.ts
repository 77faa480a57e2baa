import { expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { categoryUses, deleteCategory, setCategoryArchived } from '../categories';
import { repeatEntry } from '../schedules/repeats';

test('deleting a category leaves no entry or repeat pointing at it', () => {
	const teen = new TestNotebook();
	const [food, snacks] = [teen.category('food'), teen.category('snacks')];
	teen.run(repeatEntry(teen.entry(teen.spend(450)), 'weekly'));
	teen.spend(100, { date: '2025-02-01' });
	teen.run(deleteCategory(food, snacks));

	expect(teen.notebook.categories.has(food)).toBe(false);
	expect(categoryUses(teen.notebook, snacks)).toHaveLength(3);
});

test('"Other" can be neither deleted nor archived', () => {
	const teen = new TestNotebook();
	const before = teen.notebook;
	teen.run(deleteCategory(teen.category('other'), teen.category('food')));
	teen.run(setCategoryArchived(teen.category('other'), true));
	expect(teen.notebook).toBe(before);
});

test('a form that outlives its category or goal does not save a dangling entry', () => {
	const teen = new TestNotebook();
	const categoryId = teen.category('games');
	teen.run(deleteCategory(categoryId));
	const id = teen.earn(450, { categoryId, goalId: categoryId });

	expect(teen.notebook.entries.get(id)).toMatchObject({
		categoryId: teen.category('other'),
		goalId: undefined,
	});
	expect(teen.notebook.contributions.size).toBe(0);
});
