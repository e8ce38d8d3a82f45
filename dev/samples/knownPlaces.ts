import type { PlaceRequest } from '../../domain/placeInput';
import type { SceneName } from './illustrations/scenes';

type KnownPlace = PlaceRequest & { point: [lat: number, lng: number]; scene: SceneName };

// Real places. The coordinates are approximate and the other details are illustrative.
// prettier-ignore
export const KNOWN_PLACES: KnownPlace[] = [
  {
    name: 'מפל הבניאס',
    address: 'כביש 99, ליד קיבוץ שניר',
    description: 'שביל תלוי מעל מים גועשים מוביל אל מפל רחב, בצל עצי דולב.',
    type: 'trail', scene: 'waterfall', point: [33.2398, 35.6765], trail: { lengthKm: 3, isLoop: true }, tags: ['water'],
  },
  {
    name: 'שמורת תל דן',
    address: 'כביש 99, ליד קיבוץ דן',
    description: 'פלגים קרים מתפצלים בין עצים גבוהים, ובסוף מחכה בריכת שכשוך.',
    type: 'trail', scene: 'stream', point: [33.2466, 35.6487], trail: { lengthKm: 1.5, isLoop: true }, tags: ['water', 'spring'],
  },
  {
    name: 'המג׳רסה',
    address: 'בקעת בית צידה',
    description: 'הולכים בתוך המים, במנהרה ירוקה של קנים וערבות, כמעט עד הכנרת.',
    type: 'trail', scene: 'stream', point: [32.8836, 35.6427], trail: { lengthKm: 2, isLoop: true }, tags: ['water'],
  },
  {
    name: 'נחל עמוד',
    address: 'כביש 866, ליד מירון',
    description: 'ירידה תלולה אל בוסתנים, טחנות ישנות ובריכות קטנות. העלייה חזרה דורשת כוח.',
    type: 'trail', scene: 'stream', point: [32.9786, 35.4519], trail: { lengthKm: 7, isLoop: true }, tags: ['water', 'spring'],
  },
  {
    name: 'שביל הפסגה בהר מירון',
    address: 'חניון הפסגה, הר מירון',
    description: 'הקפה נינוחה בחורש סבוך, עם מרפסות תצפית אל הגליל והחרמון.',
    type: 'trail', scene: 'forest', point: [32.9942, 35.4147], trail: { lengthKm: 2.5, isLoop: true }, tags: ['dogs'],
  },
  {
    name: 'מצוק הארבל',
    address: 'ליד מושב ארבל',
    description: 'יורדים ביתדות אל מבצר המערות, כשכל הכנרת פרושה ממול.',
    type: 'trail', scene: 'meadow', point: [32.8231, 35.4997], trail: { lengthKm: 6.5, isLoop: true },
  },
  {
    name: 'אגמון החולה',
    address: 'כביש 90, עמק החולה',
    description: 'דרך מישורית סביב האגם, ברגל או באופניים. בחורף השמיים מתמלאים עגורים.',
    type: 'experience', scene: 'lake', point: [33.1108, 35.5862],
  },
  {
    name: 'גן השלושה',
    address: 'כביש 669, ליד ניר דוד',
    description: 'בריכות טבעיות בצבע טורקיז, נעימות גם בחורף, ומדשאות מתחת לדקלים.',
    type: 'park', scene: 'spring', point: [32.5055, 35.4451], tags: ['water', 'spring'],
  },
  {
    name: 'חוף אכזיב',
    address: 'כביש 4, צפונית לנהריה',
    description: 'לגונות רדודות בין סלעי כורכר, ומדשאה שצופה אל השקיעה.',
    type: 'beach', scene: 'beach', point: [33.0486, 35.1028], tags: ['water'],
  },
  {
    name: 'שוויצריה הקטנה',
    address: 'פארק הכרמל',
    description: 'שביל ירוק כל השנה בין מדפי סלע ומערות, עם הצצות אל הים.',
    type: 'trail', scene: 'forest', point: [32.7386, 35.0203], trail: { lengthKm: 4, isLoop: true }, tags: ['dogs'],
  },
  {
    name: 'נחל השופט',
    address: 'יער רמות מנשה',
    description: 'שביל סלול לצד פלג מוצל, עם גשרונים ובריכה קטנה לרגליים.',
    type: 'trail', scene: 'stream', point: [32.6178, 35.1028], trail: { lengthKm: 1.5, isLoop: true }, tags: ['water', 'spring', 'dogs'],
  },
  {
    name: 'גני רמת הנדיב',
    address: 'כביש 652, זכרון יעקב',
    description: 'גן ורדים, גן ריחות ושבילים רחבים שנוח לטייל בהם עם עגלה.',
    type: 'park', scene: 'park', point: [32.5533, 34.9447],
  },
  {
    name: 'חוף דור הבונים',
    address: 'ליד מושב הבונים',
    description: 'מפרצונים, גבעות כורכר וחוף שכולו צדפים.',
    type: 'beach', scene: 'beach', point: [32.6428, 34.9242], tags: ['water'],
  },
  {
    name: 'נמל קיסריה העתיק',
    address: 'הגן הלאומי קיסריה',
    description: 'תיאטרון רומי, מסלול מרכבות וחומות צלבניות, ממש על קו המים.',
    type: 'experience', scene: 'ruins', point: [32.5008, 34.8925],
  },
  {
    name: 'חוף דדו',
    address: 'טיילת דדו, חיפה',
    description: 'רצועת חול רחבה וטיילת ארוכה למרגלות הכרמל.',
    type: 'beach', scene: 'beach', point: [32.7911, 34.9553], tags: ['water'],
  },
  {
    name: 'פארק הירקון',
    address: 'שדרות רוקח, תל אביב',
    description: 'מדשאות בלי סוף, אגם עם סירות ושבילי אופניים לאורך הנחל.',
    type: 'park', scene: 'park', point: [32.1003, 34.8106], tags: ['dogs'],
  },
  {
    name: 'מקורות הירקון',
    address: 'ליד ראש העין',
    description: 'מהמבצר העות׳מאני אל בריכת הנופרים, בדרך שטוחה בין אקליפטוסים.',
    type: 'trail', scene: 'lake', point: [32.1058, 34.9303], trail: { lengthKm: 3, isLoop: false }, tags: ['water', 'spring'],
  },
  {
    name: 'גשר הצבים בנחל אלכסנדר',
    address: 'ליד כפר ויתקין',
    description: 'טיול קצר אל מרפסת עץ שממנה רואים צבי ענק מתחממים בשמש.',
    type: 'trail', scene: 'stream', point: [32.3772, 34.9075], trail: { lengthKm: 1, isLoop: false }, tags: ['dogs'],
  },
  {
    name: 'פארק רעננה',
    address: 'דרך ירושלים, רעננה',
    description: 'אגם, פינת חי ומגרשי משחקים לכל גיל.',
    type: 'park', scene: 'park', point: [32.1886, 34.8508],
  },
  {
    name: 'הפארק הלאומי ברמת גן',
    address: 'שדרות הצבי, רמת גן',
    description: 'עצים ותיקים סביב אגם גדול, והרבה פינות לפרוש בהן שמיכה.',
    type: 'park', scene: 'lake', point: [32.0481, 34.8231], tags: ['dogs'],
  },
  {
    name: 'חוף פלמחים',
    address: 'ליד קיבוץ פלמחים',
    description: 'חול רך, מצוק כורכר ושרידי נמל עתיק בקצה המפרץ.',
    type: 'beach', scene: 'beach', point: [31.9256, 34.6969], tags: ['water'],
  },
  {
    name: 'הסטף',
    address: 'צומת סטף, הרי ירושלים',
    description: 'מדרגות אבן יורדות בין טרסות ובוסתנים אל שני מעיינות. כדאי להביא פנס לנקבה.',
    type: 'trail', scene: 'spring', point: [31.7719, 35.1272], trail: { lengthKm: 4, isLoop: true }, tags: ['water', 'spring', 'dogs'],
  },
  {
    name: 'עין חמד',
    address: 'כביש 1, מחלף חמד',
    description: 'פלג רדוד חוצה מדשאות מוצלות, ליד בית חווה צלבני.',
    type: 'park', scene: 'spring', point: [31.7961, 35.1264], tags: ['water', 'spring'],
  },
  {
    name: 'נחל קטלב',
    address: 'ליד בר גיורא',
    description: 'גזעים אדומים, תחנת רכבת נטושה ועלייה שמרגישים ברגליים.',
    type: 'trail', scene: 'forest', point: [31.7358, 35.0731], trail: { lengthKm: 6.5, isLoop: true }, tags: ['dogs'],
  },
  {
    name: 'גן סאקר',
    address: 'שדרות בן צבי, ירושלים',
    description: 'הדשא הגדול של העיר, עם מגלשות גבוהות ומתקני טיפוס.',
    type: 'park', scene: 'park', point: [31.7803, 35.2075], tags: ['dogs'],
  },
  {
    name: 'גבעת התורמוסים',
    address: 'עמק האלה',
    description: 'עלייה קצרה אל גבעה שמתכסה פריחה בסוף החורף.',
    type: 'trail', scene: 'meadow', point: [31.6822, 34.9742], trail: { lengthKm: 2, isLoop: true }, tags: ['dogs'],
  },
  {
    name: 'מערות בית גוברין',
    address: 'כביש 35, ליד בית גוברין',
    description: 'עיר שלמה חצובה מתחת לאדמה, קרירה גם באמצע אוגוסט.',
    type: 'experience', scene: 'ruins', point: [31.6053, 34.8975],
  },
  {
    name: 'נחל דוד בעין גדי',
    address: 'כביש 90, עין גדי',
    description: 'מפלים ובריכות באמצע המדבר. בבוקר פוגשים בדרך יעלים ושפנים.',
    type: 'trail', scene: 'oasis', point: [31.4667, 35.3939], trail: { lengthKm: 2.5, isLoop: true }, tags: ['water', 'spring'],
  },
  {
    name: 'מצדה',
    address: 'כביש 90, הכניסה המזרחית',
    description: 'ארמון על ראש צוק מול ים המלח. עולים ברכבל, או ברגל לפני הזריחה.',
    type: 'experience', scene: 'ruins', point: [31.3119, 35.3631],
  },
  {
    name: 'עין עבדת',
    address: 'ליד מדרשת בן־גוריון',
    description: 'קניון לבן ועמוק, בריכה שקטה וחורשת צפצפות. מעל חגים נשרים.',
    type: 'trail', scene: 'oasis', point: [30.8317, 34.7711], trail: { lengthKm: 3.5, isLoop: false }, tags: ['spring'],
  },
  {
    name: 'המנסרה במכתש רמון',
    address: 'כביש 40, מכתש רמון',
    description: 'שביל קצר על גבעה של אבנים שנראות כאילו נוסרו בנגרייה.',
    type: 'trail', scene: 'desert', point: [30.6031, 34.8403], trail: { lengthKm: 1, isLoop: true },
  },
  {
    name: 'יער שוקדה',
    address: 'ליד מושב שוקדה',
    description: 'בפברואר האדמה שבין האקליפטוסים מאדימה מכלניות.',
    type: 'trail', scene: 'meadow', point: [31.4192, 34.5139], trail: { lengthKm: 3, isLoop: true }, tags: ['dogs'],
  },
  {
    name: 'פארק אשכול',
    address: 'כביש 241, מערבית לאופקים',
    description: 'מדשאות, דקלים ובריכות שכשוך על גדת נחל הבשור.',
    type: 'park', scene: 'spring', point: [31.3078, 34.4889], tags: ['water', 'spring'],
  },
  {
    name: 'חוף עין בוקק',
    address: 'טיילת עין בוקק',
    description: 'צפים בים המלח מול הרי מואב, ושוטפים את המלח ליד הטיילת.',
    type: 'beach', scene: 'beach', point: [31.1997, 35.3644], tags: ['water'],
  },
  {
    name: 'הקניון האדום',
    address: 'כביש 12, הרי אילת',
    description: 'מעבר צר ומפותל באבן חול אדומה, עם סולמות ומגלשות סלע.',
    type: 'trail', scene: 'desert', point: [29.6797, 34.8764], trail: { lengthKm: 2, isLoop: true },
  },
  {
    name: 'הר צפחות',
    address: 'ליד בית ספר שדה אילת',
    description: 'טיפוס קצר ותלול, ובסופו כל המפרץ בכחול עמוק.',
    type: 'trail', scene: 'desert', point: [29.5075, 34.9153], trail: { lengthKm: 6.5, isLoop: true },
  },
  {
    name: 'פארק תמנע',
    address: 'כביש 90, ליד אליפז',
    description: 'קשתות, עמודי ענק ומכרות נחושת עתיקים בבקעה אדומה.',
    type: 'experience', scene: 'desert', point: [29.7878, 34.9886],
  },
  {
    name: 'חוף האלמוגים',
    address: 'הדרך לטאבה, אילת',
    description: 'נכנסים למים מהגשר, ושוחים עם שנורקל מעל שונית צבעונית.',
    type: 'beach', scene: 'beach', point: [29.5097, 34.9225], tags: ['water'],
  },
  {
    name: 'פארק הצפרות באילת',
    address: 'ליד מעבר הערבה, אילת',
    description: 'מסתורי תצפית על בריכות מלח, שבהן עומדים פלמינגו.',
    type: 'experience', scene: 'lake', point: [29.5728, 34.9714],
  },
  {
    name: 'יער בן שמן',
    address: 'כביש 443, ליד מודיעין',
    description: 'שולחנות פיקניק בין אורנים, ושבילי רכיבה בכל הרמות.',
    type: 'park', scene: 'forest', point: [31.9439, 34.9586], tags: ['dogs'],
  },
];
