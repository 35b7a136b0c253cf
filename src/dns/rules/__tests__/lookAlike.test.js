import { findLookAlike } from '../lookAlike';

test.each([
    ["Mia's_Net", 'Mia’s_Net'],
    ["Mia's_Net", 'Miaʼs_Net'],
    ['cafe aroma', 'Café Aroma'],
    ['Cafe\u0301', 'Café'],
    ['Home ', 'Home'],
    ['Flat--5G', 'Flat—5G'],
    ['Ｈｏｍｅ', 'Home 🏠'],
])('%j looks like %j', (typed, ssid) => {
    expect(findLookAlike(['Work', typed], ssid)).toBe(typed);
});

test.each([
    [['Home 2'], 'Home'],
    [['home', 'Home'], 'Home'],
    [['Home'], null],
    [['', '🐈'], '🏠'],
])('nothing in %j is a mistyped %j', (names, ssid) => {
    expect(findLookAlike(names, ssid)).toBeUndefined();
});
