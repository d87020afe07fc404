// The words that quiz writers use, in the languages that they write in.
import { searchKey } from '@tallyho/rules/text';

const byWord = (groups) =>
  new Map(
    Object.entries(groups).flatMap(([meaning, words]) =>
      searchKey(words)
        .split(' ')
        .map((word) => [word, meaning]),
    ),
  );

export const HEADING_WORDS = byWord({
  prompt: `q question prompt statement riddle anagram
    frage pregunta pergunta questão enunciado domanda vraag fråga spørsmål spørgsmål kysymys
    pytanie otázka kérdés întrebare pitanje vprašanje soru pertanyaan soal intitulé énoncé вопрос питання въпрос ερώτηση
    问题 题目 問題 質問 질문 문제 سؤال السؤال שאלה प्रश्न`,
  text: 'text tekst texte texto testo текст',
  answer: `answer ans solution response antwort lösung réponse respuesta resposta risposta antwoord svar vastaus odpowiedź
    odpověď odpoveď válasz răspuns odgovor cevap yanıt jawaban ответ відповідь отговор απάντηση 答案 答え 回答 답 جواب
    الجواب إجابة الإجابة תשובה उत्तर`,
  correct: `correct right key richtig richtige korrekt bonne correcte correcta correta certa gabarito corretta esatta juist
    juiste goede rätt riktig rigtigt oikea poprawna prawidłowa správná helyes corect točan tačan doğru benar kunci
    правильный правильна σωστή 正确答案 正解 정답 الصحيحة`,
  wrong: `wrong incorrect false fake distractor decoy falsch falsche mauvaise fausse incorrecte incorrecta incorreta falsa
    errada errata sbagliata fout foute fel feil forkert väärä błędna špatná rossz greșit netočan yanlış salah неправильный`,
  option: `option opt choice choix proposition auswahl opción opção opzione scelta optie keuze vaihtoehto opcja možnost
    opcija seçenek şık pilihan вариант 选项 選択肢`,
  alternative:
    'alternative alternate alt alternativ alternativa alternatief accept accepted acceptable alias aliases synonym',
  clue: 'clue hint indice hinweis pista dica indizio aanwijzing ledtråd vihje podpowiedź ipucu подсказка',
  type: 'type kind format typ tipo soort tyyppi vrsta tür тип',
  category: `category categories topic subject theme genre kategorie thema catégorie categoría tema materia onderwerp kategori
    kategoria kategorija aihe područje konu категория тема κατηγορία 分类 类别 カテゴリ`,
  difficulty: `difficulty level schwierigkeit schwierigkeitsgrad difficulté niveau dificultad nivel dificuldade difficoltà
    livello moeilijkheid svårighet svårighetsgrad vaikeus trudność poziom obtížnost nehézség dificultate težina zorluk
    сложность δυσκολία 难度 難易度`,
  tags: 'tag keyword label schlagwort schlagwörter étiquette etiqueta теги 标签',
  sourceNote:
    'source reference citation note quelle fuente fonte bron källa kilde lähde źródło zdroj izvor kaynak источник',
  round: 'round section runde manche ronda rodada ronde runda omgång kierros kolo forduló раунд тур',
  number: '# no nr num number id index nummer numéro número broj rbr номер',
  letter: 'letter buchstabe lettre letra lettera',
  ignore: `image picture photo media audio video url time timer seconds point score explanation feedback comment status
    origin ai author date`,
});

export const DIFFICULTY_WORDS = byWord({
  1: 'easy beginner simple facile leicht einfach fácil makkelijk lätt lett helppo łatwy lako lagano kolay легко лёгкий 简单',
  3: 'medium moderate normal intermediate moyen moyenne mittel medio media gemiddeld medel średni srednje orta средний 中等',
  5: `hard difficult advanced expert difficile schwer schwierig difícil moeilijk svår vanskelig vaikea trudny teško zor
    сложно сложный 困难`,
});

export const TYPE_WORDS = byWord({
  standard: 'standard open',
  multipleChoice: 'multiplechoice multiple multichoice choice mc mcq qcm',
  bet: 'bet wager',
  cascading: 'cascading cascade',
});
